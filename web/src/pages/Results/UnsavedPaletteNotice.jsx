import {selectDepartment} from '@huelark/core/settings/slice';
import {Palette} from 'lucide-react';
import {useSelector} from 'react-redux';

import useSaveResult from '../../analysis/useSaveResult';
import Button from '../../components/Button';
import Notice from '../../components/Notice';

/** Offers to save an analysis that was shopped without being saved. */
export default function UnsavedPaletteNotice({person}) {
  const department = useSelector(selectDepartment);
  const {saveResult, replaceDialog} = useSaveResult(person);

  return (
    <>
      <Notice
        icon={Palette}
        message="Keep it in Profiles."
        title="Not saved yet">
        <Button onClick={() => saveResult({department})} variant="text">
          Save palette
        </Button>
      </Notice>
      {replaceDialog}
    </>
  );
}
