import { setIn, useFormik } from 'formik';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useAsyncAction } from '../useAsyncAction';

/** Returns the id of the record that a form creates. It is fixed, so a retry is not a duplicate. */
export function useRecordId(existingId) {
  const [recordId] = useState(() => existingId ?? createUuid());
  return recordId;
}

/**
 * Formik with a zod `schema`, or a function from the values to one. `onSubmit` receives the parsed
 * values. `submission` is the `useAsyncAction` state of submitting.
 */
export function useForm({ initialValues, schema, onSubmit }) {
  const parseValues = values =>
    (typeof schema === 'function' ? schema(values) : schema).safeParse(values);
  const formik = useFormik({
    initialValues,
    validate(values) {
      const issues = parseValues(values).error?.issues ?? [];
      return issues.reduceRight(
        (errors, { path, message }) => setIn(errors, path.join('.'), message),
        {},
      );
    },
    onSubmit: async values => onSubmit(parseValues(values).data),
  });
  return { ...formik, submission: useAsyncAction(formik.submitForm) };
}
