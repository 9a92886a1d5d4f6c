import { device } from "./device";

export class File {
  constructor(uri) {
    this.uri = uri;
  }

  delete() {
    if (!device.files.delete(this.uri)) throw new Error("The file does not exist");
  }
}
