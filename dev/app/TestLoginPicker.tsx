import type { ReactNode } from 'react';

import { sessionSchema } from '@bunchline/core/contract/auth.ts';
import { ROLES, type Role } from '@bunchline/core/contract/teams.ts';
import { Button } from '@bunchline/mobile/components/ui/Button.tsx';
import { Text } from '@bunchline/mobile/components/ui/Text.tsx';
import type { AppServices } from '@bunchline/mobile/lib/services/appServices.ts';
import { TEST_LOGINS } from '#dev/testLogins.ts';

interface TestLoginPickerProps {
  services: AppServices;
  onSignedIn: () => void;
}

export function TestLoginPicker({ services, onSignedIn }: TestLoginPickerProps): ReactNode {
  async function signInAs(role: Role): Promise<void> {
    const session = await services.publicApi.requestJson(`/dev/sessions/${role}`, sessionSchema, {
      method: 'POST',
    });
    await services.session.signIn(session);
    onSignedIn();
  }

  return (
    <>
      <Text variant="headline">Test logins</Text>
      {ROLES.map((role) => (
        <Button
          key={role}
          label={`${TEST_LOGINS[role].displayName} (${role})`}
          variant="secondary"
          onPress={() => void signInAs(role)}
        />
      ))}
    </>
  );
}
