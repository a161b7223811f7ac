import fc from 'fast-check';

// A fixed seed makes a property test fail on every machine or on none.
fc.configureGlobal({ seed: 20270108 });
