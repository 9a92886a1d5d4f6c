// A saved picture's "base64" is text that says what was done to it.
import { device } from "./device";

export const SaveFormat = { JPEG: "jpeg" };

function native(methods) {
  device.unreleasedImages += 1;
  return { ...methods, release: () => (device.unreleasedImages -= 1) };
}

const render = ({ width, height, name }) =>
  native({
    width,
    height,
    async saveAsync({ format, compress, base64 }) {
      const uri = `file:///cache/ImageManipulator/${name}.${format}`;
      device.files.set(uri, {});
      return { uri, base64: base64 && `${name} ${width}x${height} ${format} ${compress}` };
    },
  });

export const ImageManipulator = {
  manipulate(uri) {
    let picture = device.files.get(uri);
    const context = native({
      resize(size) {
        picture = { ...picture, ...size };
        return context;
      },
      async renderAsync() {
        if (picture.corrupt) throw new Error("Could not load the image");
        return render(picture);
      },
    });
    return context;
  },
};
