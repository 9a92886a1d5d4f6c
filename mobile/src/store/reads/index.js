export { defineRecords } from "./records";
export { defineResource, markStale, TOPIC } from "./resource";
export { useResource } from "./useResource";
