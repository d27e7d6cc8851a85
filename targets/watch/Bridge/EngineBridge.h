// Strings in and out of QuickJS. Swift cannot import the macros that define a JSValue.

#pragma once

#include <stdbool.h>

typedef struct EngineBridge EngineBridge;

/// Returns NULL if memory is exhausted. A bridge can change threads between calls.
EngineBridge *engine_bridge_create(void);
void engine_bridge_destroy(EngineBridge *bridge);

/// Returns false if the script throws.
bool engine_bridge_evaluate_script(EngineBridge *bridge, const char *script);

/// Calls `PacenoteEngine.dispatchEvent(event_json)`, and returns false if it throws.
bool engine_bridge_dispatch_event(EngineBridge *bridge, const char *event_json);

/// Returns the text of the last call's value or exception, which is valid until the next call.
const char *engine_bridge_get_result(const EngineBridge *bridge);
