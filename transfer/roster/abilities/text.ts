// Turns a printed text into the plain lower-case sentences that the phrases are written for.

export function withoutMarkup(text: string): string {
  return text
    .replace(/\^\^|\*\*|[\u00ad\u200b\ufeff]/g, "")
    .replace(/[^\S\n]+/g, " ")
    .trim();
}

export function plain(text: string): string {
  return withoutMarkup(text)
    .toLowerCase()
    .replace(/[‐-―−]/g, "-")
    .replace(/[‘’`´]/g, "'")
    .replace(/[“”″]|''/g, '"')
    .replace(/[*^]/g, "")
    .replace(/\s+/g, " ")
    .replace(/\bre ?-? ?roll/g, "re-roll")
    .trim();
}

const NOTE = /designer'?s'? note/;
/** Says who may take an enhancement, which the roster has settled. */
const ELIGIBILITY = /^[^,]{1,90} (?:models?|units?) only(?: \([^)]{1,80}\))?$/;

const LIST_START = /(?<=have|has|can|attacks): [-▪] /g;
const LIST_ITEM = /\.? [-▪] (?=[[+]|re-roll |can |have )/g;

export function sentencesOf(plainText: string): string[] {
  return plainText
    .split(NOTE, 1)[0]
    .replace(LIST_START, " ")
    .replace(LIST_ITEM, " and ")
    .split(/[.■•▪]/)
    .map((sentence) => sentence.trim().replace(/^- /, ""))
    .filter((sentence, at) => sentence !== "" && !(at === 0 && ELIGIBILITY.test(sentence)));
}
