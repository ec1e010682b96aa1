import { useState, type ReactNode } from "react";

import { client } from "../src/api/generated/client.gen";
import type { SignInFooterProps } from "../src/App";
import { ActionSheet, Banner, TextLink } from "../src/components";
import type { TestLogin } from "./testLogin";

/** Offers the dev server's demo accounts under the Sign-in form. */
export function TestLogins({ onSignIn }: SignInFooterProps): ReactNode {
  const [logins, setLogins] = useState<TestLogin[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const { baseURL } = client.getConfig();

  async function openLogins(): Promise<void> {
    const response = await client.instance
      .get<TestLogin[]>(`${baseURL}/dev/logins`)
      .catch(() => null);
    setLogins(response?.data ?? []);
    setIsOpen(true);
  }

  return (
    <>
      <TextLink label="Test logins" color="secondary" onPress={openLogins} />
      <ActionSheet
        title="Test logins"
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        actions={logins.map(({ email, password, displayName, description }) => ({
          label: displayName,
          description: `${description} · ${email}`,
          onPress: () => onSignIn({ email, password }),
        }))}
      >
        {logins.length === 0 && (
          <Banner tone="danger" message={`No answer from ${baseURL}. Is "npm run dev" running?`} />
        )}
      </ActionSheet>
    </>
  );
}
