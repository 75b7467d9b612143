// With console.timeStamp present, React's development build records a diff of every changed prop
// for the browser's profiler, which takes seconds for a list of 17,000 hills.
console.timeStamp = undefined;
