export { default as keyValue } from "@react-native-async-storage/async-storage";

// Only a browser has other tabs to change what is stored.
export const watchKeys = () => () => {};
