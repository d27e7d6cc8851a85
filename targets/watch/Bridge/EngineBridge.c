#include "EngineBridge.h"

#include <quickjs/quickjs.h>
#include <stdlib.h>
#include <string.h>

// Half the stack of a secondary thread, so that deep recursion throws instead of crashing.
static const size_t MAX_STACK_SIZE_BYTES = 256 * 1024;

struct EngineBridge {
  JSRuntime *runtime;
  JSContext *context;
  const char *result;
};

EngineBridge *engine_bridge_create(void) {
  EngineBridge *bridge = calloc(1, sizeof(EngineBridge));
  if (!bridge) return NULL;
  bridge->runtime = JS_NewRuntime();
  bridge->context = bridge->runtime ? JS_NewContext(bridge->runtime) : NULL;
  if (!bridge->context) {
    engine_bridge_destroy(bridge);
    return NULL;
  }
  JS_SetMaxStackSize(bridge->runtime, MAX_STACK_SIZE_BYTES);
  return bridge;
}

void engine_bridge_destroy(EngineBridge *bridge) {
  if (bridge->result) JS_FreeCString(bridge->context, bridge->result);
  if (bridge->context) JS_FreeContext(bridge->context);
  if (bridge->runtime) JS_FreeRuntime(bridge->runtime);
  free(bridge);
}

// Takes ownership of `value`, and returns false if it is an exception.
static bool store_result(EngineBridge *bridge, JSValue value) {
  JSContext *context = bridge->context;
  bool is_exception = JS_IsException(value);
  JSValue result = is_exception ? JS_GetException(context) : value;
  if (bridge->result) JS_FreeCString(context, bridge->result);
  bridge->result = JS_ToCString(context, result);
  JS_FreeValue(context, result);
  return !is_exception;
}

bool engine_bridge_evaluate_script(EngineBridge *bridge, const char *script) {
  JS_UpdateStackTop(bridge->runtime);
  JSValue value =
      JS_Eval(bridge->context, script, strlen(script), "WatchEngine.js", JS_EVAL_TYPE_GLOBAL);
  return store_result(bridge, value);
}

bool engine_bridge_dispatch_event(EngineBridge *bridge, const char *event_json) {
  JSContext *context = bridge->context;
  JS_UpdateStackTop(bridge->runtime);
  JSValue argument = JS_NewString(context, event_json);
  if (JS_IsException(argument)) return store_result(bridge, argument);

  JSValue global = JS_GetGlobalObject(context);
  JSValue engine = JS_GetPropertyStr(context, global, "PacenoteEngine");
  JSValue function = JS_GetPropertyStr(context, engine, "dispatchEvent");
  JSValue value = JS_Call(context, function, engine, 1, &argument);
  JS_FreeValue(context, function);
  JS_FreeValue(context, engine);
  JS_FreeValue(context, global);
  JS_FreeValue(context, argument);
  return store_result(bridge, value);
}

const char *engine_bridge_get_result(const EngineBridge *bridge) {
  return bridge->result ? bridge->result : "";
}
