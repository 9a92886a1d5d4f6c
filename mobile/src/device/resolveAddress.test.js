import { device } from "../../test/fakes/device";
import { resolveAddress } from "./resolveAddress";

const STREET = { streetNumber: "14", street: "Mill Road", city: "Test Town" };

test.each([
  [[], null],
  [[{ name: null, street: null, city: null }], null],
  [[{ ...STREET, formattedAddress: "Gate 2, Mill Road" }], "Gate 2, Mill Road"],
  [[{ ...STREET, name: "14 Mill Road", region: "Test Town" }], "14 Mill Road, Test Town"],
  [[{ ...STREET, name: "Plant 3", streetNumber: null }], "Plant 3, Mill Road, Test Town"],
  [[{ formattedAddress: "😀".repeat(600) }], "😀".repeat(500)],
])("joins the parts that exist (%#)", async (places, address) => {
  device.places = places;
  expect(await resolveAddress(1, 2)).toBe(address);
});
