import { type ReactNode, useState } from "react";
import { attachVerb, canAttach } from "../../analysis/attaching";
import { Group } from "../../components/Group";
import { ListRow, StatRow } from "../../components/Rows";
import { Sheet } from "../../components/Sheet";
import { unitsOf } from "../../models/army";
import { type Profile, isAttacker } from "../../models/profile";
import { selectAttachmentNotes, selectOtherRole } from "../../state/selectors";
import { useAppSelector } from "../../state/store";
import { profileLine } from "../../utils/statLines";
import { EDITOR_OF, useAppNavigation } from "../routes";
import { HostPicker } from "./HostPicker";

const HINTS = { Leads: "Attach it to a unit", Joins: "If it is another unit’s retinue" };

interface UnitLinksProps {
  profile: Profile;
  onShow: (id: string) => void;
}

/** The unit's other role, and whom it leads. */
export function UnitLinks({ profile, onShow }: UnitLinksProps): ReactNode {
  const navigation = useAppNavigation();
  const other = useAppSelector((state) => selectOtherRole(state, profile));
  const note = useAppSelector((state) => selectAttachmentNotes(state).get(profile.id));
  const library = useAppSelector((state) => state.library);
  const part = unitsOf(library).partOf(profile.id);
  const isAttached = !!unitsOf(library).hostOf(profile.id);
  const verb = part && canAttach(library, part) ? attachVerb(part) : null;
  const [picking, setPicking] = useState(false);
  const close = (): void => setPicking(false);
  const [kind, role, icon] = isAttacker(profile)
    ? (["defender", "defence", "Shield"] as const)
    : (["attacker", "weapons", "Swords"] as const);
  return (
    <>
      <Group>
        <ListRow
          leading={icon}
          title={other ? `Its ${role}` : `Add its ${role}`}
          subtitle={other && profileLine(other)}
          trailing={other ? "ChevronRight" : "Plus"}
          onPress={() =>
            other
              ? onShow(other.id)
              : navigation.navigate(EDITOR_OF[kind], { otherRoleOf: profile.id })
          }
        />
        {verb && (
          <ListRow
            leading="Link"
            title={isAttached && note ? note : `${verb}…`}
            subtitle={isAttached ? "Change or detach" : (note ?? HINTS[verb])}
            trailing="ChevronRight"
            onPress={() => setPicking(true)}
          />
        )}
        {!verb && note && <StatRow label="Unit" value={note} />}
      </Group>
      <Sheet
        title={`${profile.name} ${(verb ?? "Leads").toLowerCase()}…`}
        open={picking}
        onClose={close}
      >
        <HostPicker leader={profile} onDone={close} />
      </Sheet>
    </>
  );
}
