import {getTextColor} from '@huelark/core/color/contrast';
import {HEX_ERROR_MESSAGE} from '@huelark/core/color/hex';
import {getColorName} from '@huelark/core/color/names';
import {startSearch} from '@huelark/core/history/thunks';

import styles from './ColorForm.module.css';
import Button from '../../components/Button';
import TextField from '../../components/TextField';
import useShowSearch from '../../navigation/useShowSearch';

export default function ColorForm({pickedColor}) {
  const {colorHex, hexText, isHexValid, changeHexText} = pickedColor;
  const showSearch = useShowSearch();
  const buttonStyle = {
    background: colorHex,
    boxShadow: 'var(--hairline)',
    color: getTextColor(colorHex),
  };

  function shopColor(event) {
    event.preventDefault();
    showSearch(startSearch({colors: [colorHex]}));
  }

  return (
    <form className={styles.form} onSubmit={shopColor}>
      <div className={styles.preview} style={{background: colorHex}} />
      <h2>{getColorName(colorHex)}</h2>
      <TextField
        autoCapitalize="characters"
        autoComplete="off"
        error={isHexValid ? null : HEX_ERROR_MESSAGE}
        isLabelHidden
        label="Hex code"
        onChange={event => changeHexText(event.target.value)}
        spellCheck={false}
        value={hexText}
      />
      <Button
        disabled={!isHexValid}
        style={isHexValid ? buttonStyle : undefined}
        type="submit">
        Shop this color
      </Button>
    </form>
  );
}
