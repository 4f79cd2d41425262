module.exports = {
    dependencies: {
        // Its Android module does not compile, and only iOS has a watch app.
        'react-native-watch-connectivity': { platforms: { android: null } },
    },
};
