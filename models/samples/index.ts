// Two invented armies that between them show every weapon rule.
import type { Drafts } from "../profile";
import { ASHEN_HOST } from "./ashenHost";
import { draftsOf } from "./datasheet";
import { FRONTIER_COMPANY } from "./frontierCompany";

export function sampleProfiles(): Drafts {
  return draftsOf({ "Frontier Company": FRONTIER_COMPANY, "Ashen Host": ASHEN_HOST });
}
