declare module '*.png' {
  const asset: number;
  export default asset;
}

declare module 'polylabel' {
  export default function polylabel(rings: number[][][], precision?: number): [number, number];
}
