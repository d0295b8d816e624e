import { mapValues, memoize } from 'es-toolkit';
import { memo, useInsertionEffect, useRef, useState } from 'react';

const HANDLER_NAME = /^on[A-Z]/;

/**
 * Like `memo`, except that a new function in an `on…` prop causes no render: `Component` gets a
 * stable function that calls the latest one. It must therefore not call them while rendering.
 */
export function memoizeControl(Component, arePropsEqual) {
  const MemoizedComponent = memo(Component, arePropsEqual);
  return function MemoizedControl(props) {
    const propsRef = useRef(props);
    useInsertionEffect(() => {
      propsRef.current = props;
    });
    const [getHandler] = useState(() =>
      memoize(
        name =>
          (...args) =>
            propsRef.current[name]?.(...args),
      ),
    );
    const stableProps = mapValues(props, (value, name) =>
      value && HANDLER_NAME.test(name) ? getHandler(name) : value,
    );
    return <MemoizedComponent {...stableProps} />;
  };
}
