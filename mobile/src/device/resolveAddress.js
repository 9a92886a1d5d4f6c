import { ADDRESS_MAX } from "@oag/rules";
import { reverseGeocodeAsync } from "expo-location";

function joinParts({ name, streetNumber, street, district, city, region, postalCode }) {
  const streetLine = [streetNumber, street].filter(Boolean).join(" ");
  // `name` is a building's name, or just repeats the street or its number.
  const building = name && !streetLine.includes(name) ? name : null;
  const parts = [building, streetLine, district, city, region, postalCode].filter(Boolean);
  return [...new Set(parts)].join(", ");
}

/** The device's own geocoder: a readable address, or null. It may hang or reject. */
export async function resolveAddress(lat, lng) {
  const [place] = await reverseGeocodeAsync({ latitude: lat, longitude: lng });
  if (!place) return null;
  const address = (place.formattedAddress || joinParts(place)).trim();
  return [...address].slice(0, ADDRESS_MAX).join("") || null;
}
