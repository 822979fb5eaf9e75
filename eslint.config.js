import js from "@eslint/js";
import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TEST_FILES = ["**/*.test.{ts,tsx}", "**/*.spec.ts"];
const TEST_SUPPORT_FILES = ["apps/**/testing/**"];

const DEV_IMPORTS = { regex: "^@innlatch/dev|(^|/)dev/", message: "Only tests and dev/ may import from dev/." };
const APP_IMPORTS = {
  regex: "^@innlatch/(server|gateway|mobile)|(^|/)apps/|/(server|gateway)/src/|/mobile/lib/",
  message: "Imports point one way: dev, then apps, then packages. No app imports another app.",
};

/** The compiler's libraries declare these, but a phone lacks them on one platform or both. */
const PROPERTIES_MISSING_ON_PHONES = {
  Intl: ["DisplayNames", "ListFormat", "Locale", "PluralRules", "RelativeTimeFormat", "Segmenter", "supportedValuesOf"],
  crypto: ["getRandomValues", "randomUUID", "subtle"],
};

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/expo-env.d.ts", "apps/server/src/database/generated-schema.ts"]),
  js.configs.recommended,
  {
    files: ["apps/mobile/**", "dev/mobile/**"],
    extends: [expoConfig],
    // The compiler checks these, and the import plugin would parse every dependency again.
    rules: {
      "import/namespace": "off",
      "import/default": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      curly: "error",
      eqeqeq: "error",
      // Vitest and Playwright require a destructuring pattern as the first parameter of a fixture.
      "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
      "no-nested-ternary": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true, allowNullish: false }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    files: ["apps/**/*.{ts,tsx}", "packages/**/*.ts"],
    ignores: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    rules: {
      "no-restricted-imports": ["error", { patterns: [DEV_IMPORTS, APP_IMPORTS] }],
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Pass the dependency from an entry point." }],
    },
  },
  {
    files: ["apps/mobile/**/*.{ts,tsx}", "packages/**/*.ts"],
    ignores: [...TEST_FILES, ...TEST_SUPPORT_FILES],
    rules: {
      "no-restricted-properties": [
        "error",
        ...Object.entries(PROPERTIES_MISSING_ON_PHONES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: "Hermes does not implement it." })),
        ),
        ...["document", "localStorage", "window"].map((object) => ({ object, message: "Only a browser has it." })),
      ],
      "no-restricted-syntax": [
        "error",
        {
          selector: "JSXOpeningElement[name.name='Text'] > JSXAttribute[name.name='aria-live']",
          message: "A native Text ignores aria-live. Use accessibilityLiveRegion.",
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    extends: [tseslint.configs.disableTypeChecked],
    rules: { "@typescript-eslint/explicit-module-boundary-types": "off" },
  },
);
