import { layout, space } from '../../theme/layout';
import { palette } from '../../theme/palette';
import { type } from '../../theme/type';

const style = {
  ...layout.control,
  ...type.input,
  borderStyle: 'solid',
  boxSizing: 'border-box',
  color: palette.text,
  maxWidth: '100%',
  paddingInline: space.wide,
};

export default function DayField({ label, value, onChange }) {
  return (
    <input
      type="date"
      aria-label={label}
      max="9999-12-31"
      value={value}
      onChange={(event) => onChange(event.target.value)}
      style={style}
    />
  );
}
