// Runs inside the viewer's page, after pdf.js. The app calls `showPdf`.

const PAGE_PIXELS = 4e6;

const [notice, pages, zoom] = ["p", "main", "button"].map((tag) =>
  document.querySelector(tag),
);

const bytesOf = (base64) =>
  Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));

class BundledResources {
  async fetch({ filename }) {
    if (!window.pdfResources[filename]) throw new Error("Not bundled");
    return bytesOf(window.pdfResources[filename]);
  }
}

const fail = (error) => {
  pages.replaceChildren();
  zoom.hidden = true;
  notice.hidden = false;
  notice.textContent =
    error.name === "PasswordException"
      ? "This PDF needs a password. Ask your administrator for a copy without one."
      : "This PDF cannot be shown. Ask your administrator to upload it again.";
};

/** A page holds pixels only while it is near the screen, so a long PDF fits in memory. */
const addPage = (page, pageCount) => {
  const { width, height } = page.getViewport({ scale: 1 });
  const viewport = page.getViewport({
    scale: Math.sqrt(PAGE_PIXELS / (width * height)),
  });
  const canvas = pages.appendChild(document.createElement("canvas"));
  const title = `Page ${page.pageNumber} of ${pageCount}`;
  canvas.style.aspectRatio = `${width} / ${height}`;
  canvas.setAttribute("role", "img");
  canvas.setAttribute("aria-label", title);

  let drawing;
  const draw = async (near) => {
    drawing?.cancel();
    canvas.width = near ? viewport.width : 0;
    canvas.height = near ? viewport.height : 0;
    if (!near) return;
    drawing = page.render({ canvas, viewport });
    await drawing.promise;
    const { items } = await page.getTextContent();
    canvas.setAttribute(
      "aria-label",
      `${title}. ${items.map(({ str }) => str).join(" ")}`,
    );
  };
  new IntersectionObserver(
    (changes) =>
      draw(changes.at(-1).isIntersecting).catch((error) => {
        if (error.name !== "RenderingCancelledException") fail(error);
      }),
    { root: document, rootMargin: "50%" },
  ).observe(canvas);
};

const openPdf = async (base64) => {
  const pdf = await window.pdfjsLib.getDocument({
    data: bytesOf(base64),
    BinaryDataFactory: BundledResources,
    isEvalSupported: false,
    // Half a protocol is worse than none.
    stopAtErrors: true,
  }).promise;
  pages.replaceChildren();
  notice.hidden = true;
  zoom.hidden = false;
  for (let number = 1; number <= pdf.numPages; number++) {
    addPage(await pdf.getPage(number), pdf.numPages);
  }
};

zoom.onclick = () => {
  const place = scrollY / pages.offsetHeight;
  zoom.textContent = pages.classList.toggle("zoomed") ? "Zoom out" : "Zoom in";
  scrollTo(0, place * pages.offsetHeight);
};

window.showPdf = (base64) => void openPdf(base64).catch(fail);
