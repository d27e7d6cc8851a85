import releaseVariant from '@jitl/quickjs-wasmfile-release-sync';
import loadEmscriptenModule from '@jitl/quickjs-wasmfile-release-sync/emscripten-module';
import { QuickJSFFI } from '@jitl/quickjs-wasmfile-release-sync/ffi';
import { newQuickJSWASMModuleFromVariant, type QuickJSWASMModule } from 'quickjs-emscripten-core';

/** The limit that the watch app sets. */
const MAX_STACK_BYTES = 256 * 1024;

/** Loads the QuickJS release that the watch embeds, compiled to WebAssembly. */
export function loadQuickJs() {
  // The variant's own loaders use dynamic imports, which Jest does not support.
  return newQuickJSWASMModuleFromVariant({
    ...releaseVariant,
    importFFI: async () => QuickJSFFI,
    importModuleLoader: async () => loadEmscriptenModule,
  });
}

/** Evaluates `script`, and calls its `PacenoteEngine.dispatchEvent` as the Swift host does. */
export function createQuickJsEngine(quickJs: QuickJSWASMModule, script: string) {
  const runtime = quickJs.newRuntime({ maxStackSizeBytes: MAX_STACK_BYTES });
  const context = runtime.newContext();
  context.unwrapResult(context.evalCode(script)).dispose();
  const dispatchFunction = context.unwrapResult(context.evalCode('PacenoteEngine.dispatchEvent'));

  function dispatchJson(eventJson: string) {
    const result = context
      .newString(eventJson)
      .consume((argument) => context.callFunction(dispatchFunction, context.undefined, argument));
    return context.unwrapResult(result).consume(context.getString);
  }

  return {
    dispatchJson,
    getHeapBytes: () => runtime.computeMemoryUsage().consume(context.dump).memory_used_size,
  };
}
