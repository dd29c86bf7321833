import { useEffect, useEffectEvent, useRef } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { formatDate } from '@/domain/dates';
import { vesselLeftOn } from '@/domain/finance/own';
import { ChoiceField, Notice } from '@/src/components';
import { useNow } from '@/src/hooks/clock';
import { usePostsOf } from '@/src/hooks/crew';
import { useNameOf, useUser } from '@/src/hooks/records';
import { useVessels } from '@/src/hooks/vessels';

/** Gives the function that says of an entry's fields which vessel, since left, the user was then aboard. */
export function useVesselLeft() {
  const user = useUser();
  const context = { user, posts: usePostsOf(user.id), now: useNow() };
  const nameOf = useNameOf();
  return (entry) => {
    const left = vesselLeftOn(entry, context);
    return (
      left && {
        ...left,
        words: `You were aboard ${nameOf('vessels', left.vesselId)} on ${formatDate(entry.date)}`,
      }
    );
  };
}

export const tooLateFor = ({ words }) =>
  `${words}, but can no longer send her an entry. If it is her cost, give it to her captain or a manager.`;

/** Sets the vessel whenever `wanted` changes, and so leaves alone a choice that the user makes afterwards. */
function useVesselFollowing(wanted) {
  const { getValues, setValue } = useFormContext();
  const followed = useRef(wanted);
  const follow = useEffectEvent(() => {
    if (followed.current !== wanted || !getValues('vesselId')) setValue('vesselId', wanted);
    followed.current = wanted;
  });
  useEffect(() => follow(), [wanted]);
}

/** A new entry is for the vessel `inView`. A late receipt goes to the one that the user was aboard on its date. */
export function EntryVessel({ inView = '' }) {
  const nameOf = useNameOf();
  const current = useVessels().filter(({ id, archived }) => !archived || id === inView);
  const [kind, date, vesselId] = useWatch({ name: ['kind', 'date', 'vesselId'] });
  const left = useVesselLeft()({ kind, date });
  useVesselFollowing(left?.takes && left.only ? left.vesselId : inView);

  const ids = [...(left?.takes ? [left.vesselId] : []), ...current.map(({ id }) => id)];
  if (ids.length === 0 && !left) return <Notice>Choose a date on which you were still aboard.</Notice>;
  return (
    <>
      {left && !left.takes && <Notice>{tooLateFor(left)}</Notice>}
      {ids.length > 0 && (!inView || left?.takes) && (
        <ChoiceField
          name="vesselId"
          label="Vessel"
          options={ids.map((id) => ({ value: id, label: nameOf('vessels', id) }))}
          most={5}
        />
      )}
      {left?.takes && (
        <Notice tone="accent">{`${left.words}${vesselId === left.vesselId ? ', so this goes to her' : ''}.`}</Notice>
      )}
    </>
  );
}
