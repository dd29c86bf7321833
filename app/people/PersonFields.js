import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { isManager, PERMISSIONS, ROLES } from '@/domain/roles';
import { GIVEN_BY_MANAGER } from '@/domain/tables/people';
import { ChoiceField, Column, TextField, ToggleField } from '@/src/components';
import { useUser } from '@/src/hooks/records';
import { PERMISSION_WORDS, roleWords } from './accessWords';
import { UsernameField } from './fields';

// Empty rather than false, so that a permission that was never given does not count as changed.
export const NO_PERMISSIONS = {
  crewCanLogExpenses: false,
  ...Object.fromEntries(GIVEN_BY_MANAGER.map((name) => [name, ''])),
};

/** A tick that was made under another role is out of sight, and so must not be saved. */
function useTicksOfRoleOnly(role, person) {
  const { getValues, setValue } = useFormContext();
  useEffect(() => {
    for (const [name, { roles }] of Object.entries(PERMISSIONS)) {
      const stored = person?.[name] ?? NO_PERMISSIONS[name];
      if (!roles.includes(role) && getValues(name) !== stored) setValue(name, stored);
    }
  }, [role, person, getValues, setValue]);
}

/** Name, username, role and permissions. A captain sees what only a manager gives, but cannot change it. */
export function PersonFields({ person }) {
  const manages = isManager(useUser());
  const [role, viewOnly] = useWatch({ name: ['role', 'viewOnly'] });
  useTicksOfRoleOnly(role, person);
  const mayGive = (name) => manages || !GIVEN_BY_MANAGER.includes(name);
  const shown = Object.keys(PERMISSIONS).filter(
    (name) => PERMISSIONS[name].roles.includes(role) && (mayGive(name) || person?.[name]),
  );
  return (
    <>
      <TextField name="displayName" label="Full name" autoCapitalize="words" autoFocus={!person} />
      <UsernameField autoComplete="off" />
      <ChoiceField
        name="role"
        label="Role"
        options={manages ? ROLES : { [role]: ROLES[role] }}
        hint={`${roleWords({ role, viewOnly })}${manages ? '' : ' Only a manager can change a role.'}`}
      />
      <Column gap="none">
        {shown.map((name) => (
          <ToggleField
            key={name}
            name={name}
            label={PERMISSIONS[name].label}
            hint={PERMISSION_WORDS[name]}
            disabled={!mayGive(name)}
          />
        ))}
      </Column>
    </>
  );
}
