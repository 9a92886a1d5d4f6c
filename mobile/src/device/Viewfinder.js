// A phone opens its own camera app, so there is no live picture to place.
export default function Viewfinder() {
  return null;
}
