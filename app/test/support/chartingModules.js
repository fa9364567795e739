// Stand-ins for the phone's file system, image editor and WebView.

jest.mock("expo-file-system", () => {
  const disk = new Map();
  const join = (parts) => parts.map((part) => part.uri ?? part).join("/");
  class Directory {
    constructor(...parts) {
      this.uri = join(parts);
    }
    get files() {
      return [...disk.keys()].filter((uri) =>
        `${uri}/`.startsWith(`${this.uri}/`),
      );
    }
    get exists() {
      return this.files.length > 0;
    }
    create() {}
    delete() {
      this.files.forEach((uri) => disk.delete(uri));
    }
  }
  class File extends Directory {
    write(content) {
      disk.set(this.uri, content);
    }
  }
  return {
    disk,
    Directory,
    File,
    Paths: { cache: "file:///cache", document: "file:///documents" },
  };
});

// Like the real one, it cannot hand over pixels without also writing them to the cache.
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = require("expo-file-system");
  const manipulate = ({ width, height }) => {
    let scale = 1;
    const saveAsync = async () => {
      const jpeg = await require("sharp")({
        create: {
          width: width * scale,
          height: height * scale,
          channels: 3,
          background: "#c88",
        },
      })
        .jpeg()
        .toBuffer();
      const file = new File(Paths.cache, "ImageManipulator", "photo.jpg");
      file.write(jpeg);
      return { uri: file.uri, base64: jpeg.toString("base64") };
    };
    return {
      resize: (size) => (scale = size.width / width || size.height / height),
      renderAsync: async () => ({ saveAsync }),
    };
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

jest.mock("react-native-webview", () => {
  const { useImperativeHandle } = require("react");
  const { View } = require("react-native");
  const page = { injectJavaScript: jest.fn() };
  const WebView = ({ ref, ...props }) => {
    useImperativeHandle(ref, () => page);
    return <View {...props} />;
  };
  return { page, WebView };
});

// Metro writes this when it starts.
jest.mock("../../pdfViewer/dist/page.json", () => ({ html: "" }), {
  virtual: true,
});
