import { File, Paths } from "expo-file-system";
import { printAsync, printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import { sharing } from "./sharing";

jest.mock("expo-print", () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

const CONTRACT = {
  url: "https://api.example/media/key",
  headers: { Authorization: "Bearer token" },
  fileName: "contract.pdf",
};

const downloadFile = jest.spyOn(File, "downloadFileAsync");

function getSharedFile() {
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
}

it("downloads a file with the headers and shares it under its name", async () => {
  await sharing.shareRemoteFile(CONTRACT);

  expect(downloadFile.mock.calls[0][2].headers).toEqual(CONTRACT.headers);
  expect(getSharedFile()).toMatchObject({ name: "contract.pdf", exists: true });
});

it("replaces path separators in a file name", async () => {
  await sharing.shareRemoteFile({ ...CONTRACT, fileName: "../Bar/Grill#1.csv" });

  expect(getSharedFile().name).toBe("..-Bar-Grill-1.csv");
});

it("rejects and shares nothing when the download fails", async () => {
  downloadFile.mockRejectedValueOnce(new Error("UnableToDownload: 404"));

  await expect(sharing.shareRemoteFile(CONTRACT)).rejects.toThrow("404");
  expect(shareAsync).not.toHaveBeenCalled();
});

it("prints the downloaded copy of a PDF", async () => {
  await sharing.printRemotePdf(CONTRACT);

  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/^file:.*contract\.pdf$/) });
});

it("resolves when the user closes the iOS print preview", async () => {
  const error = Object.assign(new Error(), { code: "ERR_PRINT_INCOMPLETE" });
  jest.mocked(printAsync).mockRejectedValueOnce(error);

  await expect(sharing.printRemotePdf(CONTRACT)).resolves.toBeUndefined();
});

it("rejects when printing fails", async () => {
  jest.mocked(printAsync).mockRejectedValueOnce(new Error("Printing failed"));

  await expect(sharing.printRemotePdf(CONTRACT)).rejects.toThrow("Printing failed");
});

it("shares the latest rendering of an HTML document under its name", async () => {
  jest.mocked(printToFileAsync).mockImplementation(async ({ html }) => {
    const file = new File(Paths.cache, "rendered.pdf");
    file.write(html);
    return { uri: file.uri };
  });

  await sharing.shareHtmlAsPdf({ html: "first", fileName: "statement.pdf" });
  await sharing.shareHtmlAsPdf({ html: "second", fileName: "statement.pdf" });

  expect(getSharedFile().name).toBe("statement.pdf");
  expect(await getSharedFile().text()).toBe("second");
});

it("shares text through the share sheet", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "dismissedAction" });

  await sharing.shareText("Join with ABC234");

  expect(share).toHaveBeenCalledWith({ message: "Join with ABC234" });
});

it("deletes the local copies", async () => {
  await sharing.shareRemoteFile(CONTRACT);

  await sharing.deleteLocalCopies();

  expect(getSharedFile().exists).toBe(false);
});
