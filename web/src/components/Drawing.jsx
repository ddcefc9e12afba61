/** Renders a decorative `drawing` from `@huelark/core/theme/drawings`, then `children` above it. */
export default function Drawing({drawing, width, height, children}) {
  return (
    <svg aria-hidden height={height} viewBox={drawing.viewBox} width={width}>
      {drawing.shapes.map(({type: Shape, ...attributes}, index) => (
        <Shape key={index} {...attributes} />
      ))}
      {children}
    </svg>
  );
}
