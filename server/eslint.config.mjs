import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
    globalIgnores(['dist', 'coverage', '*.config.*']),
    js.configs.recommended,
    tseslint.configs.recommendedTypeChecked,
    {
        languageOptions: {
            parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
        },
        rules: {
            curly: 'error',
            eqeqeq: 'error',
            'no-nested-ternary': 'error',
            '@typescript-eslint/explicit-module-boundary-types': 'error',
        },
    },
    {
        files: ['src/**/*.ts'],
        ignores: ['**/*.spec.ts'],
        rules: {
            'no-console': 'error',
            'no-restricted-imports': ['error', { patterns: ['**/dev/*', '**/test/*'] }],
        },
    },
    {
        // Jest's asymmetric matchers and supertest's bodies are typed as `any`.
        files: ['**/*spec.ts'],
        rules: {
            '@typescript-eslint/no-unsafe-assignment': 'off',
            '@typescript-eslint/no-unsafe-member-access': 'off',
        },
    },
);
