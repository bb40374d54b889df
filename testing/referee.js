// An independent reading of a game: notes as an onlooker would keep them, and plain engine input
// made from those. It shares no code with the game's state or the resolver.
const { solveTogether } = require("../engine");

const weapon = (name, kind, attacks, strength, ap, damage, more = {}) => ({
  ...{ name, kind, attacks, skill: 3, strength, ap, damage, rules: {} },
  ...more,
});

// prettier-ignore
const SHEETS = {
  Squad: {
    body: { models: 4, toughness: 4, save: 3, woundsPerModel: 2, keywords: ["INFANTRY"] },
    weapons: [
      weapon("Rifle", "ranged", "2", 4, 0, "1", { count: 3, rules: { rapidFire: "1" } }),
      weapon("Lance", "ranged", "1", 5, 4, "D3", { count: 1, rules: { heavy: true, anti: [{ keyword: "FLY", threshold: 2 }] } }),
      weapon("Knife", "melee", "1", 4, 0, "1"),
    ],
  },
  Captain: {
    leads: "Squad",
    body: { models: 1, toughness: 5, save: 2, woundsPerModel: 3, keywords: ["CHARACTER"] },
    weapons: [weapon("Axe", "melee", "2", 6, 1, "2", { rules: { lance: true, precision: true } })],
    abilities: [{ name: "Aura", effects: { woundMod: 1 }, when: "leading" }],
  },
  Tank: {
    damagedAt: 3,
    body: { models: 1, toughness: 8, save: 3, woundsPerModel: 7, keywords: ["VEHICLE"] },
    weapons: [weapon("Cannon", "ranged", "3", 9, 4, "2"), weapon("Gun", "ranged", "3", 5, 0, "1")],
    abilities: [{ name: "Fury", effects: { attacksMod: 1 }, enabled: false }],
  },
  Mob: {
    body: { models: 6, toughness: 3, save: 6, woundsPerModel: 1, keywords: [] },
    weapons: [weapon("Sling", "ranged", "1", 5, 0, "1"), weapon("Club", "melee", "1", 3, 1, "1")],
    abilities: [{ name: "Fury", effects: { attacksMod: 1 }, enabled: false }],
  },
};
const PARTS = { Squad: ["Squad", "Captain"], Tank: ["Tank"], Mob: ["Mob"] };

/** By id: whom it stays with, and its effects unless it is a flag. */
const MODIFIERS = {
  inCover: ["target"],
  "minusOneDamage:true": ["target", { minusOneDamage: true }],
  "fnp:5": ["target", { fnp: 5 }],
  "hitMod:-1": ["target", { hitMod: -1 }],
  grenade: ["attacker"],
  tankShock: ["attacker"],
  charged: ["attacker"],
  stationary: ["attacker"],
  "hitMod:1": ["attacker", { hitMod: 1 }],
  "devastatingWounds:true": ["attacker", { devastatingWounds: true }],
  "attacksMod:1": ["attacker", { attacksMod: 1 }],
  "attacksMod:2": ["attacker", { attacksMod: 2 }],
  halfRange: ["pair"],
  overwatch: ["pair"],
  cpSaveReroll: ["pair"],
};

/** These two are of one slot: a side has one of them, and a unit's own takes its side's place. */
const RIVAL = { "attacksMod:1": "attacksMod:2", "attacksMod:2": "attacksMod:1" };

function records(army) {
  const sheets = Object.entries(SHEETS);
  return {
    attackers: sheets.map(([name, { body, ...rest }]) => {
      return { name, army, models: body.models, toughness: body.toughness, ...rest };
    }),
    defenders: sheets.map(([name, { body, leads }]) => ({ name, army, leads, ...body })),
  };
}

const other = (side) => (side === "mine" ? "theirs" : "mine");

class Referee {
  attacking = "mine";
  phase = "shooting";
  picks = { mine: { team: [] }, theirs: { team: [] } };
  lasting = {};
  thisTurn = {};

  /** Without sides, a unit is the same one whoever picks it. */
  constructor(hasSides, ruleset) {
    Object.assign(this, { hasSides, ruleset });
  }

  get now() {
    return this.picks[this.attacking];
  }

  sideOf(owner) {
    return owner === "target" ? other(this.attacking) : this.attacking;
  }

  holder(owner, unit = this.now.inHand, target = this.now.target) {
    const names = { attacker: unit, target, pair: `${unit} at ${target}` };
    return `${this.hasSides ? this.sideOf(owner) : "any"} ${names[owner]}`;
  }

  isOn(what, owner, unit) {
    const own = this.thisTurn[`${this.holder(owner, unit)} ${what}`];
    if (this.thisTurn[`${this.holder(owner, unit)} ${RIVAL[what]}`]) return false;
    return own ?? this.lasting[`${this.sideOf(owner)} ${what}`] ?? false;
  }

  toggle(what, wholeSide) {
    const [owner] = MODIFIERS[what] ?? ["attacker"];
    const [own, shared] = [this.holder(owner), this.sideOf(owner)].map((who) => `${who} ${what}`);
    this.thisTurn[own] = wholeSide ? undefined : !this.isOn(what, owner);
    if (wholeSide) this.lasting[shared] = !this.lasting[shared];
    if (wholeSide) delete this.lasting[`${this.sideOf(owner)} ${RIVAL[what]}`];
    const rival = `${this.holder(owner)} ${RIVAL[what]}`;
    const isOnNow = wholeSide ? this.lasting[shared] : this.thisTurn[own];
    if (isOnNow && this.thisTurn[rival]) delete this.thisTurn[rival];
    for (const [key, on] of Object.entries(wholeSide ? this.thisTurn : {})) {
      if (!on && key.startsWith(own.split(" ")[0]) && key.endsWith(` ${what}`))
        delete this.thisTurn[key];
    }
    // A modifier that is put back as its side has it follows the side again.
    if (what in MODIFIERS && this.thisTurn[own] === !!this.lasting[shared])
      delete this.thisTurn[own];
    if (what === "cpSaveReroll") delete this.thisTurn[`${this.holder("pair")} hold`];
  }

  hold(weaponName) {
    // The 11th edition has one save re-roll in all, so the other attackers lose theirs.
    for (const { name } of this.ruleset === "eleventh" ? this.attackers() : []) {
      const pair = this.holder("pair", name);
      delete this.thisTurn[`${pair} hold`];
      delete this.thisTurn[`${pair} cpSaveReroll`];
      if (this.isOn("cpSaveReroll", "pair", name)) this.thisTurn[`${pair} cpSaveReroll`] = false;
    }
    if (!this.isOn("cpSaveReroll", "pair")) this.toggle("cpSaveReroll");
    this.thisTurn[`${this.holder("pair")} hold`] = weaponName;
  }

  /** A command point that is set for one phase waits through the other. */
  setPhase(phase) {
    if (phase === this.phase) return;
    this.phase = phase;
    const swapped = (key) =>
      key.endsWith(" later")
        ? key.slice(0, -6)
        : / (hold|cpSaveReroll)$/.test(key)
          ? `${key} later`
          : key;
    this.thisTurn = Object.fromEntries(
      Object.entries(this.thisTurn).map(([key, value]) => [swapped(key), value]),
    );
  }

  /** By unit: how many of each weapon have attacked, and by target, how many are meant for it. */
  fireOf(unit) {
    return (this.thisTurn[`${this.holder("attacker", unit)} fire`] ??= { used: {}, at: {} });
  }

  split(unit, target, counts) {
    const fire = this.fireOf(unit);
    if (counts) fire.first ??= target;
    else if (fire.first === target) delete fire.first;
    fire.at[target] = counts;
  }

  /** The unit's weapons for its phase, each with how many have attacked, are kept back and fire. */
  guns(name) {
    // The lance is the last gun to fall.
    const carried = (gun, left) => ({ Rifle: left - 1, Lance: 1 })[gun.name] ?? left;
    const all = this.living("attacker", name)
      .flatMap((part) =>
        part.weapons.map((w) => ({ ...w, id: w.name, all: carried(w, part.left) })),
      )
      .filter((gun) => gun.all > 0);
    const inPhase = all.filter(({ kind }) => (kind === "melee") === (this.phase === "melee"));
    const { used, at } = this.fireOf(name);
    const others = Object.keys(at).filter(
      (target) => target !== this.now.target && this.living("target", target).length > 0,
    );
    return (inPhase.length > 0 ? inPhase : all).map((gun) => {
      const spent = Math.min(gun.all, used[gun.name] ?? 0);
      const kept = Math.min(
        gun.all - spent,
        others.reduce((sum, target) => sum + (at[target]?.[gun.name] ?? 0), 0),
      );
      const free = gun.all - spent - kept;
      return {
        ...gun,
        spent,
        kept,
        free,
        count: Math.min(free, at[this.now.target]?.[gun.name] ?? free),
      };
    });
  }

  /** Call it before the target's casualties are entered. */
  hasAttacked(name) {
    for (const gun of this.guns(name)) this.fireOf(name).used[gun.name] = gun.spent + gun.count;
    const team = this.attackers()
      .map((each) => each.name)
      .filter((each) => each !== name);
    this.split(name, this.now.target, null);
    if (team.length > 0) Object.assign(this.now, { team, inHand: team[0] });
  }

  pick(owner, unit) {
    const role = owner === "target" ? "target" : "inHand";
    if (this.now[role] === unit) return;
    this.now[role] = unit;
    this.now.team = [this.now.inHand].filter(Boolean);
  }

  addAttacker(unit) {
    this.now.team = [...new Set([...this.now.team, unit])];
    this.now.inHand = unit;
  }

  swap() {
    const { inHand, target } = this.now;
    this.attacking = other(this.attacking);
    const isSamePair = this.now.target === inHand && this.now.team.includes(target);
    const team = isSamePair ? this.now.team : [target].filter(Boolean);
    this.picks[this.attacking] = { inHand: target, target: inHand, team };
  }

  nextTurn() {
    this.thisTurn = {};
    this.phase = "shooting";
    for (const picks of Object.values(this.picks)) picks.team = [picks.inHand].filter(Boolean);
  }

  lose(owner, wounds) {
    this.lasting[`${this.holder(owner)} lost`] = wounds;
    const others = this.now.team.filter((unit) => unit !== this.now.inHand);
    if (owner === "target" || this.living(owner, this.now.inHand).length > 0) return;
    if (others.length > 0) Object.assign(this.now, { team: others, inHand: others[0] });
  }

  lostBy(owner, unit = owner === "target" ? this.now.target : this.now.inHand) {
    return this.lasting[`${this.holder(owner, unit, unit)} lost`] ?? PARTS[unit].map(() => 0);
  }

  living(owner, unit) {
    const lost = this.lostBy(owner, unit);
    return PARTS[unit].flatMap((name, at) => {
      const { models, woundsPerModel } = SHEETS[name].body;
      const left = models - Math.floor(lost[at] / woundsPerModel);
      return left > 0 ? { ...SHEETS[name], name, left, lost: lost[at] } : [];
    });
  }

  modifiersOn(owners, unit) {
    const on = Object.entries(MODIFIERS).filter(
      ([id, [owner]]) => owners.includes(owner) && this.isOn(id, owner, unit),
    );
    return {
      flags: Object.fromEntries(on.flatMap(([id, [, effects]]) => (effects ? [] : [[id, true]]))),
      abilities: on.flatMap(([name, [, effects]]) => (effects ? { name, effects } : [])),
    };
  }

  target() {
    const { target } = this.now;
    const living = target ? this.living("target", target) : [];
    if (living.length === 0) return null;
    const [body, ...leaders] = PARTS[target].map((name) => ({ name, ...SHEETS[name].body }));
    const { flags, abilities } = this.modifiersOn(["target"]);
    const added = this.lasting[`${this.holder("target")} keywords`] ?? [];
    const keywords = [...living.flatMap((part) => part.body.keywords), ...added];
    const groups = leaders.map((leader) => ({ ...leader, character: true }));
    return {
      shared: {
        ...flags,
        ruleset: this.ruleset,
        saveRerollWaits: true,
        woundsLost: { target: this.lostBy("target") },
      },
      defender: { ...body, id: "target", keywords, groups, abilities },
    };
  }

  attacker(name, { shared }) {
    const living = this.living("attacker", name);
    if (living.length === 0) return [];
    const { flags, abilities } = this.modifiersOn(["attacker", "pair"], name);
    const leads = living.length === 2 || this.ruleset === "eleventh";
    if (leads && living.at(-1).name === "Captain") abilities.push({ effects: { woundMod: 1 } });
    if (name !== "Squad" && this.isOn("Fury", "attacker", name)) {
      abilities.push({ name: "Fury", effects: { attacksMod: 1 } });
    }
    if (name === "Tank" && living[0].lost >= 4) abilities.push({ effects: { hitMod: -1 } });
    const guns = this.guns(name);
    const isDone = guns.every(({ all, spent }) => all === spent);
    const weapons = isDone
      ? guns.map((gun) => ({ ...gun, count: gun.all }))
      : guns.filter(({ count }) => count > 0);
    const isFirst = this.fireOf(name).first === this.now.target;
    if (!isDone && guns.some(({ spent, kept }) => spent > 0 || (kept > 0 && !isFirst))) {
      Object.assign(flags, { grenade: false, tankShock: false });
    }
    const toughness = Math.max(...living.map(({ body }) => body.toughness));
    const attacker = { id: name, name, models: 1, toughness, weapons, abilities };

    const phase = guns[0].kind === "melee" ? "melee" : "shooting";
    const held = weapons.find((w) => w.name === this.thisTurn[`${this.holder("pair", name)} hold`]);
    const cover = shared.inCover && this.ruleset === "classic" && held?.kind === "ranged" ? 1 : 0;
    const saves = this.living("target", this.now.target).map(({ body }) => body.save);
    const meetsSave = held && Math.min(...saves) + held.ap - cover <= 6;
    const rerollWeaponId = meetsSave ? held.id : null;
    return { ...attacker, situation: { ...flags, phase, rerollWeaponId } };
  }

  attackers() {
    const target = this.target();
    const all = target ? this.now.team.flatMap((name) => this.attacker(name, target)) : [];
    const inMelee = ({ situation }) => situation.phase === "melee";
    return [...all.filter((each) => !inMelee(each)), ...all.filter(inMelee)];
  }

  /** Null when there is no attack on the table. */
  card() {
    const attackers = this.attackers();
    if (attackers.length === 0) return null;
    const { shared, defender } = this.target();
    return solveTogether(shared, attackers, defender);
  }
}

module.exports = { MODIFIERS, PARTS, Referee, SHEETS, records };
