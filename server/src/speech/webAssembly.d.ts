// TypeScript declares WebAssembly only in its DOM library, which the server does not load.
declare namespace WebAssembly {
  type Module = object;

  interface Instance {
    exports: Record<string, unknown>;
  }

  function compile(bytes: Uint8Array): Promise<Module>;
  function instantiate(module: Module, imports: object): Promise<Instance>;
}
