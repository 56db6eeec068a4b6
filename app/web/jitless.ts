// zod probes for `eval` unless told not to, which the content security policy would report.
Object.assign(globalThis, {__zod_globalConfig: {jitless: true}});
