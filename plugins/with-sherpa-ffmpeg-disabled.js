const { AndroidConfig, withGradleProperties, withPodfile } = require('expo/config-plugins');

const PODFILE_LINE = "ENV['SHERPA_ONNX_DISABLE_FFMPEG'] = '1'\n";

function setGradleProperty(config) {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(config.modResults, 'sherpaOnnxDisableFfmpeg', 'true');
    return config;
}

function setPodfileVariable(config) {
    const podfile = config.modResults;
    if (!podfile.contents.includes(PODFILE_LINE)) podfile.contents = PODFILE_LINE + podfile.contents;
    return config;
}

/** react-native-sherpa-onnx receives only WAV files, so it is built without its FFmpeg libraries. */
module.exports = function withSherpaFfmpegDisabled(config) {
    return withPodfile(withGradleProperties(config, setGradleProperty), setPodfileVariable);
};
