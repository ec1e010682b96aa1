import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import openApi from "../../server/openapi.json";
import { i18n } from ".";
import { LANGUAGES } from "./languages";

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
/** Spanish has a further form for whole millions, which no count in the app reaches. */
const SAMPLE_COUNTS = Array.from({ length: 200 }, (_, count) => count);
/** `getErrorMessage` words these by their HTTP status or their field errors. */
const STATUS_ERROR_CODES = [
  "bad_request",
  "payload_too_large",
  "rate_limited",
  "validation_failed",
  "workplace_required",
];

function flattenCatalog(catalog: object, prefix = ""): [string, string][] {
  return Object.entries(catalog).flatMap(([name, value]): [string, string][] =>
    typeof value === "string"
      ? [[prefix + name, value]]
      : flattenCatalog(value, `${prefix}${name}.`),
  );
}

function loadTexts(language: string) {
  return new Map(flattenCatalog(i18n.getResourceBundle(language, "translation")));
}

function listMissing(expected: Iterable<string>, actual: Iterable<string>) {
  const actualSet = new Set(actual);
  return [...expected].filter((value) => !actualSet.has(value));
}

const englishTexts = loadTexts("en");

describe.each(LANGUAGES)("%s", (language) => {
  const texts = loadTexts(language);
  const pluralRules = new Intl.PluralRules(language);
  const pluralForms = [...new Set(SAMPLE_COUNTS.map((count) => pluralRules.select(count)))];

  /** A text may be plural in a language although one English form serves every count. */
  function listExpectedKeys(englishKey: string) {
    const baseKey = englishKey.replace(PLURAL_SUFFIX, "");
    const isPlural = baseKey !== englishKey || texts.has(`${baseKey}_other`);
    return isPlural ? pluralForms.map((form) => `${baseKey}_${form}`) : [baseKey];
  }

  const expectedKeys = new Set([...englishTexts.keys()].flatMap(listExpectedKeys));

  it("has every English key, in each of its plural forms", () => {
    expect(listMissing(expectedKeys, texts.keys())).toEqual([]);
  });

  it("has no other key", () => {
    expect(listMissing(texts.keys(), expectedKeys)).toEqual([]);
  });

  it("has the English placeholders", () => {
    const listPlaceholders = (text = "") => String(text.match(/{{.*?}}/g)?.sort());

    const mismatchedKeys = [...texts.keys()].filter((key) => {
      const englishText = englishTexts.get(key) ?? englishTexts.get(key.replace(PLURAL_SUFFIX, ""));
      return listPlaceholders(texts.get(key)) !== listPlaceholders(englishText);
    });

    expect(mismatchedKeys).toEqual([]);
  });
});

describe("error codes", () => {
  const serverCodes = listMissing(openApi.components.schemas.ErrorCode.enum, STATUS_ERROR_CODES);
  const translatedCodes = [...englishTexts.keys()].flatMap(
    (key) => /^\w+\.(?:errors|fieldErrors)\.(\w+)$/.exec(key)?.[1] ?? [],
  );

  it("has user text for every code of the server", () => {
    expect(listMissing(serverCodes, translatedCodes)).toEqual([]);
  });

  it("has no text for a code that the server lacks", () => {
    expect(listMissing(translatedCodes, serverCodes)).toEqual([]);
  });
});

/** Returns a pattern for each key in the app's source. A `${…}` in a key matches one name. */
function listKeyPatterns() {
  const sourceDirectory = path.join(__dirname, "..");
  const source = readdirSync(sourceDirectory, { recursive: true, encoding: "utf8" })
    .filter((file) => /(?<!\.test)\.tsx?$/.test(file))
    .map((file) => readFileSync(path.join(sourceDirectory, file), "utf8"))
    .join("\n");
  const keys = source.match(/(?<=["`])\w+(\.(\w|\${.*?})+)+(?=["`])/g) ?? [];
  return keys.map((key) => new RegExp(`^${key.replace(/\${.*?}/g, "\\w+")}$`));
}

it("uses every English key", () => {
  const keyPatterns = listKeyPatterns();

  const unusedKeys = [...englishTexts.keys()]
    .map((key) => key.replace(/_(zero|one|other)$/, ""))
    .filter((key) => !/\.(errors|fieldErrors)\./.test(key))
    .filter((key) => !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
