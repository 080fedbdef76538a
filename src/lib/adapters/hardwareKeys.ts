/** By default React Native reports no hardware keys, so only the web twin does anything. */
export const onHardwareKey: (handle: (key: string) => boolean) => () => void = () => () => undefined;
