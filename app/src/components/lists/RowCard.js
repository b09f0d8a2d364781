import { useState } from 'react';
import { View } from 'react-native';
import RecordRow from './RecordRow';

/** A few rows as one card, outside a screen's paged list. Each is what RecordRow takes, with a `key`. */
export default function RowCard({ rows }) {
  const [expandedKey, setExpandedKey] = useState(null);
  return (
    <View>
      {rows.map(({ key, ...row }, index) => (
        <RecordRow
          key={key}
          {...row}
          first={index === 0}
          last={index === rows.length - 1}
          expanded={key === expandedKey}
          onPress={row.facts && (() => setExpandedKey(key === expandedKey ? null : key))}
        />
      ))}
    </View>
  );
}
