import { render, screen } from "@testing-library/react-native";

import Spinner from "./Spinner";
import TextField from "./TextField";

test("a field of several lines leaves scrolling to its page, as the iPhone's keyboard needs", () => {
  render(<TextField label="Remark" icon="chatbox-outline" value="" lines={2} />);
  expect(screen.getByLabelText("Remark").props).toMatchObject({
    multiline: true,
    scrollEnabled: false,
  });
});

test("the spinner is named by the one prop that phones pass on", () => {
  render(<Spinner />);
  expect(screen.root).toHaveProp("accessibilityLabel", "Loading");
});
