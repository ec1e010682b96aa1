import { fireEvent, screen } from "@testing-library/react-native";

import { ListRow, ListScreen, Text } from ".";
import { ApiError } from "../api/ApiError";
import { renderScreen, setOnline } from "../testing";

const FAILURE = { isError: true, error: new ApiError("timeout", "timeout of 8000ms exceeded") };

async function renderList(overrides) {
  const query = {
    data: undefined,
    error: null,
    isError: false,
    fetchStatus: "idle",
    refetch: jest.fn(),
    fetchNextPage: jest.fn(),
    ...overrides,
  };
  const { user } = await renderScreen(
    <ListScreen
      query={query}
      items={query.data}
      getKey={(name) => name}
      renderItem={(name) => <ListRow title={name} />}
      empty={<Text>No workers</Text>}
    />,
  );
  return { user, query };
}

it("shows a skeleton while loading", async () => {
  await renderList({ fetchStatus: "fetching" });

  expect(screen.getByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();
});

it("shows the empty state for a loaded list without items", async () => {
  await renderList({ data: [] });

  expect(screen.getByText("No workers")).toBeOnTheScreen();
});

it("offers Retry in place of the empty state after a failed load", async () => {
  const { user, query } = await renderList(FAILURE);

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.queryByText("No workers")).toBeNull();
  expect(query.refetch).toHaveBeenCalledTimes(1);
});

it("keeps cached items after a failed refetch", async () => {
  await renderList({ ...FAILURE, data: ["Mina"] });

  expect(screen.getByText("Mina")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

it("shows the offline banner above cached items", async () => {
  await renderList({ data: ["Mina"] });

  await setOnline(false);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.getByText("Mina")).toBeOnTheScreen();
});

it("loads the next page at the end of the list", async () => {
  const { query } = await renderList({ data: ["Mina"], hasNextPage: true });

  fireEvent(screen.getByText("Mina"), "endReached");

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});

it("offers Retry for a page that failed to load", async () => {
  const { user, query } = await renderList({
    ...FAILURE,
    data: ["Mina"],
    isFetchNextPageError: true,
  });

  await user.press(screen.getByRole("button", { name: "Retry" }));

  expect(query.fetchNextPage).toHaveBeenCalledTimes(1);
});
