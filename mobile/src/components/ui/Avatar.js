export { default } from "./InitialsDisc";
