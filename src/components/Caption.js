import Typography from './Typography';

/** Muted secondary text. Renders nothing without `children`. */
export default function Caption(props) {
  return props.children ? <Typography variant="caption" color="textMuted" {...props} /> : null;
}
