import { createContext, useContext } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';

import { showFailure } from '../../../components/overlay/toasts';
import type { FormSection, RowSection } from '../../../rules/form/formReview';
import type { LogForm } from '../../../rules/form/logForm';
import { findRow, type RowOf } from '../../../rules/form/rowEditing';
import type { ScreenAccount } from '../../../state/account';
import { useLogForm } from '../../../state/logs';

export type Place = { section: FormSection; rowId?: string; field?: string };

/** What the editor shows, as opposed to what the log holds. */
export type EditorView = {
  section: FormSection;
  /** The row to scroll to, until it is on screen. */
  wantedRowId?: string;
  /** The field to put the cursor in, until it has it. */
  wantedField?: Place;
  openCrewRowId?: string;
  /** Submit was tried, so empty fields show their errors too. */
  reviewed: boolean;
  shiftWasChosen: boolean;
  /** The date and shift that the user stood by when asked. */
  confirmedWhen?: string;
  typingSite: boolean;
};

export type Editor = {
  logId: string;
  view: StoreApi<EditorView>;
  /** The form at this moment, for handlers. Components select the part that they draw with `useForm`. */
  form: () => LogForm | undefined;
  edit: (change: (form: LogForm) => LogForm) => void;
  goTo: (place: Place) => void;
};

export function createEditor({ openLogs, logs }: ScreenAccount, logId: string, section: FormSection): Editor {
  const view = createStore<EditorView>(() => ({
    section,
    reviewed: false,
    shiftWasChosen: false,
    typingSite: false,
  }));
  return {
    logId,
    view,
    form: () => openLogs.form(logId),
    edit(change) {
      try {
        logs.edit(logId, change);
      } catch (error) {
        showFailure(error);
      }
    },
    goTo(place) {
      view.setState({ section: place.section, wantedRowId: place.rowId, wantedField: place, typingSite: false });
      if (place.section === 'crew' && place.rowId) view.setState({ openCrewRowId: place.rowId });
    },
  };
}

export const EditorContext = createContext<Editor | undefined>(undefined);

export function useEditor(): Editor {
  const editor = useContext(EditorContext);
  if (!editor) throw new Error('This belongs inside the log editor.');
  return editor;
}

export function useView<Part>(select: (view: EditorView) => Part): Part {
  return useStore(useEditor().view, select);
}

export function useForm<Part>(select: (form: LogForm) => Part): Part | undefined {
  return useLogForm(useEditor().logId, select);
}

export function useRow<Section extends RowSection>(section: Section, rowId: string): RowOf<Section> | undefined {
  return useForm((form) => findRow(form, section, rowId));
}
