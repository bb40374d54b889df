// The game's terms, each with the ways to say it. A word that is not here may limit a rule.

/** Words that say nothing about who gets what, or when. */
export const FILLER =
  "was,rides,standing effect,among them,a,an,the,each,every,any,all,both,each time,every time,is,are,be,being,get,gets,has,have,having,gain,gains," +
  "gained,gaining,grant,grants,granted,granting,give,gives,given,go,goes,receive,receives,receiving,take,takes," +
  "suffer,suffers,make,makes,made,making,can,may,must,you,optional,optionally,mandatory,also,too,then,as well," +
  "in addition,additionally,separately,that,which,whose,this,those,these,such,so,ability,abilities,added,onto," +
  "characteristic,characteristics,stat,apply,applies,applied,enjoy,enjoys,enjoyed,benefits,count,counts,counting," +
  "treated,as,always,permanent,permanently,allowed,allows,available,lets,free,bonus,point,points,effect,effects," +
  "when,whenever,during,upon,visible,currently,current,already,earlier,able,held,holds,confers,provides,possess," +
  "possesses,bestows,acquire,acquires,obtains,comes,sits,sit,stands,standing,lies,located,itself,itself included," +
  "including itself,one of,ones,unmodified,natural,score,scores,scored,showing,shows,result,results,value,away," +
  "eligible,failed,some,them,there,where,whichever,you like,you decide,fully,partly,two parts,two effects,base," +
  "following,below,rule,trait,keyword,keywords,resolve,resolves,resolving,resolved,at,perform,performs,performed," +
  "protects,protection,protected,incur,incurs,deal,deals,dealt,inflict,inflicts,inflicted,will,does not stack," +
  "become,becomes,wholly,extra,additional,upgrades,in either case,aura,allocation,choose to,',-,=,→,|,],&";

// prettier-ignore
export const TERMS: Record<string, string> = {
  // Who
  ME: "this model,bearer,bearer model,carrier,holder,wielder,wearer,self,this psyker,this character,this vehicle,this monster,this transport,this fortification,this walker",
  US: "this unit,here,your unit,bearing unit,its unit,its own unit,own unit,this squad,unit holding this enhancement",
  THAT: "that unit,the unit,such a unit,such units,those units,its models,their models,those models,the models,selected unit,chosen unit,unit picked,picked unit,unit selected",
  IT: "it,that model,the model,such a model,they",
  ITS: "its,their",
  LED: "led unit,commanded unit,unit it leads,unit it is leading,attached unit,joined unit",
  LEADING: "leading,leads,heads,heading,in charge of,commands,leader,attached to",
  LEDBY: "led by",
  UNIT: "unit,units",
  MODEL: "model,models",
  CONTAINS: "contains,containing,includes,including",
  FRIENDLY: "friendly,allied",
  YOUR: "your,own",
  ARMY: "your army,your crusade army,your crusade force,yours,your side,your force",
  OWNERS: "with this ability,has this ability,have this ability,bearing this ability,having this ability",
  GIFTED: "affected by this ability,receiving this ability,receiving it,granted ability",
  ENEMY: "enemy,enemies,opposing,foe,foes,hostile,opponent 's army,your opponent 's army,opposing army",
  OPPONENT: "opponent,your opponent,either player",
  // Attacks
  ATTACK: "attack,attacks,attacking",
  THEATTACK: "that attack,the attack",
  ATTACKER: "attacker,attackers,attacking model,attacking unit",
  WEAPON: "weapon,weapons",
  CARRIED: "equipped,carried,carry,carries,carrying,wield,wields,wielded,in the hands of,borne",
  RANGED: "ranged,range attack,shooting,shot,shots,shoot,shoots,fire,fires,fired,firing",
  MELEE: "melee,fight,fights,fighting,close combat",
  VS: "against,vs,versus,targets,targeting,aimed at,aims at,directed at,that target,which target,allocated to,landing on,into,going to,toward,towards",
  TARGET: "target,targeted,victim,attacked,defender",
  INCOMING: "incoming,allocated,harder to hit,harder to wound",
  PSYCHIC: "psychic attack,psychic attacks,psychic weapon,psychic weapons",
  // Rolls and characteristics
  HIT: "hit roll,hit rolls,to hit,to hit roll,to hit rolls,to-hit,rolls to hit",
  WOUND: "wound roll,wound rolls,to wound,to wound roll,to wound rolls,to-wound,rolls to wound",
  "INCOMING HIT": "to be hit,to being hit",
  "INCOMING WOUND": "to be wounded,to being wounded",
  A: "attacks characteristic,attacks characteristics,attack characteristic,number of attacks",
  S: "strength,s,str",
  AP: "armour penetration,armor penetration,ap",
  D: "damage,d,dmg,damage roll,damage rolls",
  BS: "ballistic skill,bs",
  WS: "weapon skill,ws",
  T: "toughness,t",
  SV: "save characteristic,sv,armour save,save",
  SAVING: "saving throw,saving throws,save roll,save rolls,saves",
  W: "wounds characteristic,wounds characteristics,w",
  STAT: "move characteristic,move characteristics,m,objective control,oc,leadership,ld,range characteristic,charge roll,charge rolls,advance roll,advance rolls,advance and charge rolls,detection range",
  BETTER: "improve,improves,improved,improving,improvement,better,boost,boosts,boosted",
  WORSE: "worsen,worsens,worsened,worsening,worse",
  ADD: "add,adds,adding,increase,increases,increased,raise,raises,raised,rises,goes up,up by",
  SUBTRACT: "subtract,subtracts,subtracted,subtracting,reduce,reduces,reduced,reduction,lowered,lowers,decrease,decreases,decreased,drops,goes down,down by,minus",
  HALVE: "halve,halves,halved",
  "HALVE D": "half damage",
  REROLL: "re-roll,re-rolls,re-rolled,re-rolling,re-rollable",
  ONES: "1s,a 1,rolls of 1s",
  IGNORE: "ignore,ignores,ignored,ignoring,disregard,disregards,disregarded,discard,skip",
  MODIFIER: "modifier,modifiers,penalties",
  SUCCESS: "successful,succeeds,successfully",
  CRITHIT: "critical hit,critical hits,crit hits,crits,crit",
  CRITWOUND: "critical wound,critical wounds,crit wounds",
  FNP: "feel no pain,fnp",
  INSV: "invulnerable save,invulnerable saves,invulnerable,insv,invuln,invuln save,invul",
  STEALTH: "stealth",
  COVER: "benefit of cover,benefits of cover,cover",
  MORTAL: "mortal wound,mortal wounds,mortals,mw",
  // Conditions
  IF: "if,while,whilst,provided,providing,as long as,for as long as,so long as",
  "IF NOT": "unless",
  NOT: "not,non,no,cannot,can't,does not,do not,neither,nor,never,lacking,lacks,lack,without,excluding,except,other than,unable,denied,loses,lose",
  EXCLUDED: "excluded,excepted,aside,apart",
  ONLY: "only",
  INSTEAD: "instead,in its place,in place of that,rather than just 1s,rather than only 1s,replaced by,instead of just 1s",
  OTHERWISE: "otherwise",
  CHARGED: "declared a charge move,charge move,charged,charges,charging,on the charge,after a charge",
  WASCHARGED: "was charged,got charged,been charged,is charged,were charged",
  STATIONARY: "remained stationary,remains stationary,remain stationary,stationary,stayed stationary",
  HALFRANGE: "half range,half its range,half the weapon 's range,half of its range,half-range,half weapon range",
  BELOWSTART: "below starting strength,below its starting strength,below their starting strength,under starting strength,under its starting strength",
  BELOWHALF: "below half-strength,below half strength,under half-strength,under half strength",
  FULL: "starting strength,full strength",
  SHOCKED: "battle-shocked,battleshocked",
  OBJECTIVE: "objective,objectives,objective marker,objective markers",
  CLOSEST: "closest,nearest",
  WITHIN: "within,≤,inside,in range,within range,no more than,up to,at most",
  NEARER: "or closer,or nearer,or less",
  ENGAGED: "engagement range,engaged,engagement",
  MORE: "greater,higher,above,exceeds,exceeding,beats,more,over,bigger,larger",
  LESS: "less,lower,smaller,under",
  SOME: "one or more,at least one,at least 1,≥ 1,1+",
  PER: "per,for each,for every",
  LIMIT: "once per,twice per,once each,once a,single use,one use,1× per,limit,use this,uses this,activate,spend,pay,costs",
  SELECT: "select,selects,choose,pick,nominate,name",
  SELECTED: "selected to,chosen to,picked to",
  ACTIVE: "active,called,in effect",
  ROLL: "roll,rolls,rolling,rolled",
  // Time
  SHOOTING: "shooting phase",
  FIGHT: "fight phase",
  STEP: "command phase,movement phase,charge phase",
  PHASE: "phase",
  TURN: "turn",
  BATTLE: "battle,battle round,game",
  START: "start,starts,beginning,begins,opening",
  END: "end,ends,finishes,completes,concludes,close",
  UNTIL: "until,till,rest of,remainder of",
  NEXT: "next",
  AFTER: "after,once",
  // What the calculator has no part for
  BLOCKED: "overwatch,some-weapons,deadly demise,pistol,pistols",
  TRAIT: "deep strike,infiltrators,scouts,fights first,lone operative",
  ASIDE: "cp,regains,regain,heals,heal,battle-shock,stratagem,detachment,tag,tagged,fall back,fell back,advanced,charge,reserves,embark,attachment,designer",
  // Joints
  AND: "and,plus,as well as,along with,together with",
  OR: "or,/,and / or",
  OF: "of,by,from,in,belonging to",
  ON: "on,to,for",
  WITH: "with,using",
  THAN: "than",
  "1": "one,1×,single",
  "2": "two", "3": "three", "4": "four", "5": "five", "6": "six", "7": "seven", "8": "eight", "9": "nine", "10": "ten",
};
