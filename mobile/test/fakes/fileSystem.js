import { device } from "./device";

export const Paths = { cache: { uri: "file:///cache/" } };

export class File {
  constructor(uri) {
    this.uri = uri;
  }

  delete() {
    if (!device.files.delete(this.uri)) throw new Error("The file does not exist");
  }
}

export class Directory {
  constructor(parent, name) {
    this.uri = `${parent.uri}${name}/`;
  }

  delete() {
    const inside = [...device.files.keys()].filter((uri) => uri.startsWith(this.uri));
    if (inside.length === 0) throw new Error("The directory does not exist");
    inside.forEach((uri) => device.files.delete(uri));
  }
}
