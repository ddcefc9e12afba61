import Svg, {Circle, Ellipse, Rect} from 'react-native-svg';

const SHAPE_COMPONENTS = {circle: Circle, ellipse: Ellipse, rect: Rect};

/** Renders a decorative `drawing` from `@huelark/core/theme/drawings`. */
export default function Drawing({drawing, width, height}) {
  return (
    <Svg aria-hidden height={height} viewBox={drawing.viewBox} width={width}>
      {drawing.shapes.map(({type, ...attributes}, index) => {
        const Shape = SHAPE_COMPONENTS[type];
        return <Shape key={index} {...attributes} />;
      })}
    </Svg>
  );
}
