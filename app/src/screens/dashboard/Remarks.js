import AppText from '../../components/layout/AppText';

/** Short sentences in small text, a line each. Blank ones are left out. */
export default function Remarks({ remarks, style }) {
  const lines = remarks.filter(Boolean);
  if (lines.length === 0) return null;
  return (
    <AppText variant="small" style={style}>
      {lines.join('\n')}
    </AppText>
  );
}
