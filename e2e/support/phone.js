// The app in a phone-sized page, with the steps that a person takes.
import { NOON_ZONE } from "../../server/testing/noonZone.js";
import { PASSWORD } from "../../server/testing/people.js";

export const POSITION = { latitude: 12.9716, longitude: 77.5946, accuracy: 12 };

export const SMALLEST = { width: 320, height: 568 };

// Generous, since other suites run beside this one.
const PATIENCE_MS = 30_000;

export async function openPhone(browser, url, options = {}) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: NOON_ZONE,
    geolocation: POSITION,
    permissions: ["geolocation", "camera"],
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  const page = await context.newPage();

  // Uncaught errors and breaches of the content security policy; refused calls are expected.
  const faults = [];
  page.on("pageerror", (error) => faults.push(error.message));
  page.on("console", (message) => {
    const isFault =
      message.type() === "error" && !/^Failed to load resource|Opener-Policy/.test(message.text());
    if (isFault) faults.push(message.text());
  });

  const inFront = page.locator(":not([inert] *)");
  const role = (kind, name) => page.getByRole(kind, { name, exact: true });
  const text = (words) =>
    page
      .getByText(words, { exact: typeof words === "string" })
      .and(inFront)
      .first();

  const phone = {
    context,
    page,
    faults,
    text,
    button: (name) => role("button", name),
    radio: (name) => role("radio", name),
    field: (label) => page.getByLabel(label, { exact: true }).and(inFront),
    cards: page.getByTestId("complaint-card"),
    dialog: page.getByRole("dialog"),
    see: (words) => text(words).waitFor(),
    seeNo: (words) => text(words).waitFor({ state: "hidden" }),
    tap: (name) => role("button", name).click(),
    choose: (name) => role("radio", name).click(),
    openTab: (name) => role("tab", name).click(),

    /** The browser's own Back, once the app has something for it to close. */
    async goBack() {
      await page.waitForFunction(() => history.state?.spare);
      await page.goBack();
    },

    /** Two taps on one spot. The page's clock stands still until `between` has come about. */
    async doubleTap(locator, between = () => {}) {
      await locator.click({ trial: true });
      const { x, y, width, height } = await locator.boundingBox();
      const tap = () => page.mouse.click(x + width / 2, y + height / 2);
      // The last tap's timer must run out first, since the stopped clock could not cancel it.
      await page.evaluate(() => new Promise((resolve) => setTimeout(resolve, 400)));
      await page.clock.install();
      await page.clock.pauseAt(Date.now() + 2000);
      await tap();
      await between();
      await tap();
      await page.clock.resume();
    },

    /** Whether all of it shows without scrolling. */
    isInSight: (locator) =>
      locator.evaluate(
        (element) =>
          new Promise((resolve) => {
            const report = ([{ intersectionRatio }]) => resolve(intersectionRatio > 0.99);
            new IntersectionObserver(report).observe(element);
          }),
      ),

    async fill(valueByLabel) {
      for (const [label, value] of Object.entries(valueByLabel)) {
        await phone.field(label).fill(value);
      }
    },

    async signIn({ employeeCode, password = PASSWORD }) {
      await phone.fill({ "Employee ID": employeeCode, Password: password });
      await phone.tap("Sign in");
    },

    async fromMenu(item) {
      await phone.tap("Menu");
      await phone.tap(item);
    },

    async takePhoto() {
      await phone.tap("Take photo");
      await phone.tap("Capture");
      await phone.button("Retake").waitFor();
    },

    async punch(label) {
      await phone.tap(label);
      await phone.takePhoto();
      await phone.tap("Confirm");
    },

    async fileComplaint(type, description) {
      await phone.openTab("New Complaint");
      await phone.field("Type").selectOption({ label: type });
      await phone.fill({ Description: description });
      await phone.tap("Submit");
    },

    async updateFirstCard(status, remark = "") {
      await phone.cards.first().click();
      await phone.choose(status);
      await phone.fill({ Remark: remark });
      await phone.tap("Save");
    },

    /** The next request to `pattern` reaches the server, but its answer never comes back. */
    dropAnswer: (pattern) =>
      page.route(pattern, (route) => route.fetch().then(() => route.abort()), { times: 1 }),
  };

  await page.goto(url);
  return phone;
}
