import { screen } from "@testing-library/react-native";

import { API_URL, createAdminMe, getButton, mockApi, renderScreen } from "../../testing";
import { DataDownloadScreen } from "./DataDownloadScreen";
import { MemberExportsScreen } from "./MemberExportsScreen";

const MEMBER_EXPORT = {
  membershipId: "membership-2",
  displayName: "Noor Haddad",
  erasedAt: "2027-01-05T09:00:00-05:00",
  purgeAt: "2032-01-04T09:00:00-05:00",
  mediaKey: "key-1",
};
const DOWNLOAD_LABEL = "Download the records of Noor Haddad";

function renderExports(items) {
  mockApi("GET /member-exports", { items, nextCursor: null });
  return renderScreen(<MemberExportsScreen />, { me: createAdminMe() });
}

it("shares the user's ZIP with the session's credentials", async () => {
  const { user, adapters } = await renderScreen(<DataDownloadScreen />);

  await user.press(getButton("Download"));

  expect(adapters.sharing.sharedFiles).toEqual([
    {
      url: `${API_URL}/me/export`,
      headers: { Authorization: "Bearer test-token" },
      fileName: "Daymark data.zip",
    },
  ]);
});

it("says so when the user's download fails", async () => {
  const { user, adapters } = await renderScreen(<DataDownloadScreen />);
  adapters.sharing.error = new Error("network failure");

  await user.press(getButton("Download"));

  expect(await screen.findByRole("alert")).toHaveTextContent(/couldn’t download your data/);
});

it("shares a deleted member's records", async () => {
  const { user, adapters } = await renderExports([MEMBER_EXPORT]);

  await user.press(await screen.findByRole("button", { name: DOWNLOAD_LABEL }));

  expect(adapters.sharing.sharedFiles).toMatchObject([{ url: `${API_URL}/media/key-1` }]);
});

it("offers no download until the export is stored", async () => {
  await renderExports([{ ...MEMBER_EXPORT, mediaKey: null }]);

  expect(await screen.findByText("Preparing")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: DOWNLOAD_LABEL })).not.toBeOnTheScreen();
});

it("explains an empty list of exports", async () => {
  await renderExports([]);

  expect(await screen.findByText("No deleted accounts")).toBeOnTheScreen();
});
