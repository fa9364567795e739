import js from "@eslint/js";
import imports from "eslint-plugin-import";
import react from "eslint-plugin-react";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";

const forbidImports = (...group) => ({
  "no-restricted-imports": ["error", { patterns: [{ group }] }],
});

export default [
  {
    ignores: [
      "**/dist/",
      "app/android/",
      "app/ios/",
      "app/.expo/",
      "app/dist-*/",
      "app/public/pdf/",
      "data/",
    ],
  },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: "latest" },
    plugins: { import: imports },
    settings: { "import/ignore": ["node_modules", "\\.(json|png|wav)$"] },
    rules: {
      eqeqeq: ["error", "smart"],
      "prefer-const": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      // With no type checker, these catch a misspelt import.
      "import/named": "error",
      "import/default": "error",
      "import/no-duplicates": "error",
    },
  },
  {
    ignores: ["app/src/**", "rules/**"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["rules/**"],
    ignores: ["**/*.test.js"],
    rules: {
      ...forbidImports("**/app/**", "**/server/**", "node:*", "react*"),
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: "Rules are handed the time.",
        },
      ],
    },
  },
  { files: ["server/**"], rules: forbidImports("**/app/**") },
  {
    files: ["e2e/**", "bench/**"],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ["app/**"],
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, require: "readonly", process: "readonly" },
    },
    plugins: { react, "react-hooks": reactHooks },
    settings: { react: { version: "19" } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs["jsx-runtime"].rules,
      ...reactHooks.configs.recommended.rules,
      "react-hooks/exhaustive-deps": "error",
      "react/prop-types": "off",
      "react/no-unescaped-entities": "off",
      // Browser globals such as `name` and `event` would hide a typo.
      "no-restricted-globals": [
        "error",
        "name",
        "event",
        "status",
        "open",
        "close",
        "stop",
        "length",
        "top",
      ],
      "no-console": "error",
      "no-restricted-syntax": [
        "error",
        {
          selector: "ImportSpecifier[imported.name='randomUUID']",
          message: "A browser has none over plain HTTP. Use utils/randomId.",
        },
      ],
      ...forbidImports("**/server/**"),
    },
  },
  {
    files: [
      "app/*.config.js",
      "app/plugins/**",
      "app/pdfViewer/**",
      "app/test/**",
    ],
    rules: { "no-console": "off" },
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
