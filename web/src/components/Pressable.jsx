import {Link} from 'wouter';

/** A link when it has an `href`, and otherwise a button. A link cannot be disabled; a button can. */
export default function Pressable({href, disabled, ...props}) {
  return href && !disabled ? (
    <Link href={href} {...props} />
  ) : (
    <button disabled={disabled} type="button" {...props} />
  );
}
