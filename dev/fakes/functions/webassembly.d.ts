// Node has this global, but TypeScript declares it only in its DOM library.
declare namespace WebAssembly {
  function compile(bytes: Uint8Array): Promise<object>;
  function instantiate(module: object, imports: object): Promise<{ exports: object }>;
}
