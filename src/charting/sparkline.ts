interface Size {
  width: number;
  height: number;
}

/** Returns SVG paths of the line through two or more `values`, and of the area under it. */
export function buildSparklinePaths(values: number[], { width, height }: Size, inset: number) {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  const points = values.map((value, index) => {
    const fraction = range === 0 ? 0.5 : (value - min) / range;
    const x = (index / (values.length - 1)) * width;
    const y = height - inset - fraction * (height - 2 * inset);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const line = `M${points.join('L')}`;
  return { line, area: `${line}L${width} ${height}L0 ${height}Z` };
}
