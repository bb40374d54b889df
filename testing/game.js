// Plays Tournament Mode through its moves, by the names that a player sees.
const { finish } = require("../engine");
const { fieldUnit, sideOf } = require("../models/game");
const { modifiersIn } = require("../models/modifiers");
const { play } = require("../state/game");
const { pick } = require("../analysis/game/moves/picks");
const { selectTable } = require("../state/game/selectors");
const { pickedAs } = require("../analysis/game/table");
const { takeCasualties } = require("../analysis/game/moves/units");
const { startGame } = require("../analysis/game/moves/turns");
const { rulesOn, toggleOf } = require("../analysis/game/chips/rules");
const { usual } = require("../analysis/game/chips/toggles");
const { cardOf } = require("../analysis/game/card");
const { launch } = require("./store");

exports.Player = class Player {
  static async start(drafts, ...armies) {
    const player = new Player();
    player.store = await launch(drafts);
    const [mine = null, theirs = null] = armies.map((name) => name && { by: "army", name });
    if (armies.length > 0) player.play(startGame(mine, theirs));
    return player;
  }

  async restart() {
    this.store = await launch();
  }

  get table() {
    return selectTable(this.store.getState());
  }

  get outcome() {
    return this.table.fight && finish(cardOf(this.table.fight.attack));
  }

  get card() {
    return this.outcome?.solution ?? null;
  }

  play(move, report) {
    this.store.dispatch(play(move, report));
    return this;
  }

  idOf(kind, name) {
    const { game, library } = this.table;
    const side = sideOf(game, kind);
    const army = game.players[side].force?.name;
    const { id } = library[`${kind}s`].find(
      (each) => each.name === name && (!army || each.army === army),
    );
    return fieldUnit(this.table, side, id).id;
  }

  pick(attacker, target) {
    if (attacker) this.play(pick("attacker", this.idOf("attacker", attacker)));
    return target ? this.play(pick("defender", this.idOf("defender", target))) : this;
  }

  /** `what` is a modifier's id, or the name of one of the attacker's abilities. */
  chip(what, changes) {
    const [modifier] = modifiersIn([what]);
    if (modifier) return { ...usual(modifier), ...changes };
    const held = rulesOn(this.table).find(
      ({ rule, holder }) => rule.label === what && holder === (changes?.holder ?? "attacker"),
    );
    return held && { ...held.chip, ...changes };
  }

  tap(what, changes) {
    return this.play(toggleOf(this.table, this.chip(what, changes)).tap);
  }

  lose(kind, ...woundsLost) {
    return this.play(takeCasualties(pickedAs(this.table, kind), woundsLost));
  }
};
