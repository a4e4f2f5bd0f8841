const path = require('node:path');

module.exports = {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
        ['module-resolver', { cwd: 'packagejson', alias: { '@': './src' } }],
        '@babel/plugin-transform-export-namespace-from',
        'react-native-worklets/plugin',
    ],
    overrides: [
        {
            // Only the phone entry point reads build settings.
            test: filename => filename === path.join(__dirname, 'index.js'),
            plugins: [['module:react-native-dotenv', { allowlist: ['DJ_RELAY_URL'], quiet: true }]],
        },
    ],
};
