import { readFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { createContext, runInContext, runInNewContext } from 'node:vm';

import { transformFileSync } from '@babel/core';
import { build } from 'esbuild';

const PACKAGE_DIRECTORY = dirname(require.resolve('expo-widgets/package.json'));

/** The substitutions of expo-widgets/metro.config.js. */
const RUNTIME_MODULES = {
    expo: 'expo-stub.ts',
    'expo-modules-core': 'expo-modules-core-stub.ts',
    react: 'react-stub.ts',
    'react/jsx-runtime': 'jsx-runtime-stub.ts',
    'react-native': 'react-native-stub.ts',
};
const EMPTY_MODULES = ['react-native/*', 'react-native-worklets', 'react-native-reanimated'];

/** The node types that the widget extension can draw. It draws nothing for any other type. */
export const NATIVE_VIEW_TYPES = [
    ...readFileSync(join(PACKAGE_DIRECTORY, 'ios/Widgets/DynamicView.swift'), 'utf8').matchAll(
        /case "(.+)":/g,
    ),
].map(([, type]) => type);

/** Returns a context that has evaluated the JavaScript runtime of the widget extension. */
export async function createWidgetRuntime() {
    const { outputFiles } = await build({
        entryPoints: [join(PACKAGE_DIRECTORY, 'bundle/index.ts')],
        bundle: true,
        write: false,
        jsx: 'automatic',
        logLevel: 'error',
        define: { __DEV__: 'false' },
        external: EMPTY_MODULES,
        plugins: [
            {
                name: 'runtime-modules',
                setup({ onResolve }) {
                    onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
                        RUNTIME_MODULES[path]
                            ? { path: join(PACKAGE_DIRECTORY, 'bundle', RUNTIME_MODULES[path]) }
                            : undefined,
                    );
                },
            },
            {
                // As CommonJS, a module can lack an export that unused code imports, as in Metro.
                name: 'commonjs-modules',
                setup({ onLoad, esbuild }) {
                    onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => {
                        const { code } = await esbuild.transform(readFileSync(path, 'utf8'), {
                            loader: 'ts',
                            format: 'cjs',
                        });
                        return { contents: code };
                    });
                },
            },
        ],
    });
    const runtime = createContext({ require: () => ({}) });
    runInContext(outputFiles[0].text, runtime);
    return runtime;
}

/** Compiles a layout as Metro does, and returns a function that renders it in `runtime`. */
export function loadLayout(runtime, fileName, { isDev = false } = {}) {
    const { code } = transformFileSync(resolve('src/widgets/ios', fileName), {
        envName: isDev ? 'development' : 'production',
        caller: { name: 'metro', bundler: 'metro', platform: 'ios', engine: 'hermes', isDev },
    });
    const moduleExports = {};
    runInNewContext(code, { exports: moduleExports, require: () => ({}) });
    const layout = runInContext(`(${Object.values(moduleExports)[0]})`, runtime);

    return (props, environment) => {
        runtime.__expoWidgetLayout = layout;
        return runtime.__expoWidgetRender(JSON.parse(JSON.stringify(props)), environment);
    };
}

/** The environment of iOS 17 and later. */
export function createEnvironment(widgetFamily, colorScheme = 'dark') {
    return {
        widgetFamily,
        colorScheme,
        showsContainerBackground: widgetFamily.startsWith('system'),
        widgetContentMargins: { top: 16, bottom: 16, leading: 16, trailing: 16 },
    };
}

export function listNodes(node) {
    if (!node?.type) return [];
    return [node, ...[node.props.children].flat(Infinity).flatMap(listNodes)];
}

export function listTexts(tree) {
    return listNodes(tree).flatMap(({ props }) => props.text ?? []);
}

export function findModifier(node, type) {
    return node.props.modifiers.find((modifier) => modifier.$type === type);
}
