import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import List from "./List";
import ListCell from "./ListCell";

const listOf = (count) => (
  <List
    resource={{
      data: { items: Array.from({ length: count }, (_, id) => ({ id: `row ${id}` })) },
      pull: { refreshing: false, onRefresh() {} },
    }}
    renderItem={({ id }) => <Text>{id}</Text>}
    empty={{ icon: "file-tray-outline", title: "Nothing here" }}
  />
);

test("a row's layout may arrive after the list has shrunk", async () => {
  jest.useFakeTimers();
  const settle = () => act(() => jest.advanceTimersByTimeAsync(100));
  render(listOf(5));
  await settle();
  const cell = screen.UNSAFE_getAllByType(ListCell).find(({ props }) => props.index === 4);
  const [unguarded, guarded] = [cell, cell.children[0]].map(({ props }) => props.onLayout);

  screen.rerender(listOf(1));
  await settle();
  const event = { nativeEvent: { layout: { width: 400, height: 100 } } };
  expect(() => unguarded(event)).toThrow("not enough layouts");
  expect(() => guarded(event)).not.toThrow();
  expect(screen.getAllByText(/^row/)).toHaveLength(1);
});
