// The phone bundles this entry, and Metro does not tree-shake. Files in this directory therefore
// import single files of language/, and nothing from dialog/ or summary/.
export { getScriptPreview } from './createScript';
export { getInstructionsError } from './parseInstructions';
