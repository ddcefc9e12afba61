import {DEPARTMENTS} from '@huelark/core/settings/departments';
import {selectDepartment} from '@huelark/core/settings/slice';
import {chooseDepartment} from '@huelark/core/settings/thunks';
import Check from 'lucide-react-native/icons/check';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import Icon from '../../components/Icon';
import Sheet from '../../components/Sheet';
import SheetAction from '../../components/SheetAction';
import {colors} from '../../theme/theme';

/** Chooses who the search is for. `ref` is a ref object for the `Sheet`. */
export default function DepartmentSheet({ref}) {
  const dispatch = useDispatch();
  const department = useSelector(selectDepartment);

  function selectOption(slug) {
    dispatch(chooseDepartment(slug));
    ref.current.close();
  }

  return (
    <Sheet ref={ref} title="Shopping for">
      <View role="radiogroup">
        {DEPARTMENTS.map(({slug, name}) => (
          <SheetAction
            aria-checked={slug === department}
            key={slug}
            label={name}
            onPress={() => selectOption(slug)}
            role="radio"
            trailing={
              slug === department && <Icon color={colors.accent} icon={Check} />
            }
          />
        ))}
      </View>
    </Sheet>
  );
}
